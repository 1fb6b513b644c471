import type { HtmlPreviewProps } from '@/services/views/deviceViews';

export function BrowserHtmlPreview({ html }: HtmlPreviewProps) {
  return <iframe title="Report preview" sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
