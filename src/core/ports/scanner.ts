export type ScannerPort = object;

export type ScannerViewProps = object;
