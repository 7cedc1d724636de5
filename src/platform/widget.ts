import type { WidgetService } from '@/services/system';
import type { Spec as WidgetModule } from './specs/NativeWidget';

export function createWidgetService(widget: WidgetModule): WidgetService {
  return {
    writeSnapshot: (snapshot) => widget.writeSnapshot(JSON.stringify(snapshot)),
  };
}
