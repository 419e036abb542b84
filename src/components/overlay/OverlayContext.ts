import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface OverlayOptions<Result> {
  title: string;
  /** The content is mounted once and keeps its own state. It calls `close` with its result. */
  renderContent: (close: (result?: Result) => void) => ReactNode;
  /**
   * `sheet` fits and scrolls its content. `list` is tall and leaves scrolling to its content.
   * `fullScreen` is dark, and leaves the header and Android's back button to its content.
   */
  presentation?: 'sheet' | 'list' | 'dialog' | 'fullScreen';
  /** For content with typed text, which a stray tap on the backdrop must not discard. */
  ignoresBackdrop?: boolean;
}

export interface ToastOptions {
  message: string;
  tone: 'success' | 'danger' | 'info';
}

export interface Overlays {
  /** Resolves to the content's result, or to undefined when the user dismisses it. Overlays stack. */
  showOverlay: <Result = void>(options: OverlayOptions<Result>) => Promise<Result | undefined>;
  showToast: (options: ToastOptions) => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayProvider');
}
