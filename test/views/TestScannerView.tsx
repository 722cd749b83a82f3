export { PreviewScannerView as TestScannerView } from '../../dev/preview/PreviewScannerView';
