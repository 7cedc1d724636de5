import { useState, type ReactElement } from 'react';
import type { ExportPage } from '@/logic/layout/export-layout';
import { useServices } from '@/state/app-context';
import type { Confirmation } from '@/state/interface-store';
import { useDialogs } from '@/state/use-dialogs';
import { useExclusiveTask } from '@/state/use-exclusive-task';
import { useShowToast } from '@/state/use-show-toast';
import {
  CAPTURE_FAILURE,
  createSaveChoice,
  formatSavedMessage,
  PHOTOS_REFUSED_CHOICE,
  SAVE_FAILURE,
  SHARE_FAILURE,
} from './export-messages';
import type { ExportSelection } from './use-export-selection';
import { usePageCapture } from './use-page-capture';

type ExportProgress = { kind: 'share' } | { kind: 'save'; savedCount: number; totalCount: number };
type PageTask = (page: ExportPage, signal: AbortSignal) => Promise<void>;

interface Destination {
  sendImage(imageUri: string): Promise<unknown>;
  /** Shown when `sendImage` rejects. */
  failure: Confirmation;
}

export interface ExportActions {
  /** Null while idle. */
  progress: ExportProgress | null;
  /** The caller renders this behind an opaque screen. */
  captureView: ReactElement | null;
  startShare(): void;
  startSave(): void;
  stopSave(): void;
}

export function useExportActions({ pages, pageIndex }: ExportSelection): ExportActions {
  const { share, photoLibrary, permissions } = useServices();
  const { askChoice, askConfirmation } = useDialogs();
  const showToast = useShowToast();
  const { captureView, capturePage } = usePageCapture();
  const { runTask, abortTask } = useExclusiveTask();
  const [progress, setProgress] = useState<ExportProgress | null>(null);

  const shareSheet: Destination = {
    sendImage: (imageUri) => share.shareImage(imageUri),
    failure: SHARE_FAILURE,
  };
  const photos: Destination = {
    sendImage: (imageUri) => photoLibrary.saveImage(imageUri),
    failure: SAVE_FAILURE,
  };

  /** Resolves whether `page` reached `destination`. Each failure offers Retry. */
  async function exportPage(
    page: ExportPage,
    destination: Destination,
    signal: AbortSignal,
  ): Promise<boolean> {
    if (signal.aborted) return false;
    let imageUri: string | undefined;
    try {
      imageUri = await capturePage(page, signal);
      if (signal.aborted) return false;
      await destination.sendImage(imageUri);
      return true;
    } catch {
      if (signal.aborted) return false;
      const failure = imageUri === undefined ? CAPTURE_FAILURE : destination.failure;
      return (await askConfirmation(failure)) && exportPage(page, destination, signal);
    }
  }

  async function sharePage(page: ExportPage, signal: AbortSignal): Promise<void> {
    setProgress({ kind: 'share' });
    await exportPage(page, shareSheet, signal);
  }

  async function savePages(chosenPages: readonly ExportPage[], signal: AbortSignal): Promise<void> {
    const totalCount = chosenPages.length;
    let savedCount = 0;
    for (const page of chosenPages) {
      setProgress({ kind: 'save', savedCount, totalCount });
      if (!(await exportPage(page, photos, signal))) break;
      savedCount++;
    }
    if (savedCount > 0) showToast({ message: formatSavedMessage(savedCount, totalCount) });
  }

  async function explainRefusal(page: ExportPage, signal: AbortSignal): Promise<void> {
    const answer = await askChoice(PHOTOS_REFUSED_CHOICE);
    if (answer === 'share') await sharePage(page, signal);
    if (answer === 'settings')
      await permissions
        .openSettings()
        .catch(() => showToast({ message: 'Couldn’t open Settings' }));
  }

  async function requestSave(page: ExportPage, signal: AbortSignal): Promise<void> {
    const scope =
      pages.length > 1 ? await askChoice(createSaveChoice(pageIndex, pages.length)) : 'current';
    if (scope === null) return;
    const status = await permissions.requestPermission('photos').catch(() => 'unavailable');
    if (signal.aborted) return;
    if (status === 'granted') await savePages(scope === 'all' ? pages : [page], signal);
    else await explainRefusal(page, signal);
  }

  function startTask(task: PageTask): void {
    const page = pages[pageIndex];
    if (page === undefined) return;
    void runTask((signal) => task(page, signal).finally(() => setProgress(null)));
  }

  return {
    progress,
    captureView,
    startShare: () => startTask(sharePage),
    startSave: () => startTask(requestSave),
    stopSave: abortTask,
  };
}
