/** A browser has no developer menu, and entering /dev in its address bar would end a session. */
export function registerDevPanelOpener(openDevPanel: () => void): void {
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'F2') openDevPanel();
    },
    { capture: true },
  );
}
