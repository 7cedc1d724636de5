export function QuoteCaptureScreen(): null {
  return null;
}
