import { type ComponentType, createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Ports } from '../../core/ports';
import type { DateTimePickerProps } from '../../core/ports/dateTimePicker';
import type { VideoPlayerProps } from '../../core/ports/media';
import type { ScannerViewProps } from '../../core/ports/scanner';
import type { MetaValues } from '../../core/session/vaultMeta';
import type { SessionState, VaultSession } from '../../core/session/vaultSession';
import type { RichTextEditorProps } from '../notes/editor/editorProps';

/** Components that exist only on a device, or that Jest cannot load. */
export interface PlatformViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RichTextEditor: ComponentType<RichTextEditorProps>;
  ScannerView: ComponentType<ScannerViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

/** What an entry point hands to the app. */
export interface Adapters {
  ports: Ports;
  views: PlatformViews;
}

export const AppContext = createContext<(Adapters & { session: VaultSession }) | null>(null);

function useAppContext() {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext is null because the component is outside registerApp');
  return context;
}

export function usePorts(): Ports {
  return useAppContext().ports;
}

export function usePlatformViews(): PlatformViews {
  return useAppContext().views;
}

export function useSession(): VaultSession {
  return useAppContext().session;
}

export function useSessionState<TValue>(select: (state: SessionState) => TValue): TValue {
  return useStore(useSession().state, select);
}

export function useMetaValue<TName extends keyof MetaValues>(name: TName): MetaValues[TName] {
  return useStore(useSession().meta.state, (values) => values[name]);
}
