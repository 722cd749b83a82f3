import '@expo/metro-runtime';

import { RichTextEditor } from '../src/features/notes/editor/RichTextEditor';
import { registerApp } from '../src/registerApp';
import { connectBrowserMedia } from './preview/browserMedia';
import { connectBrowserScanner } from './preview/browserScanner';
import { createBrowserStandIns } from './preview/browserStandIns';
import { PreviewDateTimePicker } from './preview/PreviewDateTimePicker';
import { PreviewFrame } from './preview/PreviewFrame';
import { PreviewScannerView } from './preview/PreviewScannerView';
import { PreviewVideoPlayer } from './preview/PreviewVideoPlayer';

const standIns = createBrowserStandIns();
connectBrowserMedia(standIns);
connectBrowserScanner(standIns);

const views = {
  DateTimePicker: PreviewDateTimePicker,
  RichTextEditor,
  ScannerView: PreviewScannerView,
  VideoPlayer: PreviewVideoPlayer,
};

registerApp({ ports: standIns, views }, (app, session) => (
  <PreviewFrame session={session} standIns={standIns}>
    {app}
  </PreviewFrame>
));
