import type { ReactElement } from 'react';

const MIN_FRAMED_WINDOW_WIDTH = 820;
const PANEL_CONTAINER_ID = 'simulator-panel';

export function shouldShowPhoneFrame(): boolean {
  return window.parent === window && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;
}

/** Runs the app in an iframe, so that its window, dialogs and sheets have a phone's size. */
export function PhoneFrame(): ReactElement {
  return (
    <div className="simulator-page">
      <iframe className="phone-frame" title="Trilobite Way" src={location.href} />
      <aside id={PANEL_CONTAINER_ID} />
    </div>
  );
}

/** Returns the element beside the phone frame or, in a narrow window, a new drawer. */
export function findPanelContainer(): HTMLElement {
  const sideContainer = window.parent.document.getElementById(PANEL_CONTAINER_ID);
  if (sideContainer) return sideContainer;

  const drawer = Object.assign(document.createElement('details'), {
    className: 'simulator-drawer',
  });
  const handle = Object.assign(document.createElement('summary'), { ariaLabel: 'Simulator' });
  const container = document.createElement('aside');
  drawer.append(handle, container);
  document.body.append(drawer);
  return container;
}
