import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';
import { FailurePage } from './FailurePage';

interface CrashBoundaryProps {
  onCrash(): void;
  children: ReactNode;
}

/** Catches render errors. Its retry mounts `children` again, which reloads the stored library. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    this.props.onCrash();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailurePage>
        <StatusMessage
          icon={TriangleAlert}
          title="Something went wrong"
          message="Spinery couldn’t show this screen. Everything you saved is still on this phone."
        />
        <Button label="Try again" onPress={() => this.setState({ hasCrashed: false })} />
      </FailurePage>
    );
  }
}
