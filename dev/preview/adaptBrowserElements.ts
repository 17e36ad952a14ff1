/** Gives two HTML elements the behaviour of the native views that they stand in for. */
export function adaptBrowserElements(): void {
  // A native multiline input grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );

  // expo-video ignores the promise of `play`; a failure reaches the app as the `error` status.
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function (): Promise<void> {
    return play.call(this).catch(() => undefined);
  };
}
