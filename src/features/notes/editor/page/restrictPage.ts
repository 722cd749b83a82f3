const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src data:',
  "style-src 'unsafe-inline'",
  "font-src 'self' file:",
  "base-uri 'none'",
  "form-action 'none'",
  // Fast Refresh evaluates the code that it receives from Metro.
  ...(__DEV__ ? ["connect-src 'self' ws:", "script-src 'self' 'unsafe-eval'"] : []),
].join('; ');

/** The WebView filters no navigation and gives any page the bridge, so this page must load nothing further. */
export function restrictPage(): void {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = CONTENT_SECURITY_POLICY;
  document.head.append(policy);
  // A link or file dropped outside the editor would replace the page.
  for (const eventName of ['dragover', 'drop'])
    window.addEventListener(eventName, (event) => event.preventDefault());
}
