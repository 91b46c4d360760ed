import { lazy, Suspense } from 'react';

import { ControlDrawer } from './controls/ControlDrawer';
import { FramedPreview } from './controls/FramedPreview';
import './controls/controls.css';
import { launchBrowserApp } from './launchBrowserApp';
import { consumeUrlParameters } from './urlParameters';

const MIN_FRAMED_WINDOW_WIDTH = 900;

/** A wide window shows the app in a device frame; a narrow one is filled by the app. */
export function createBrowserRoot() {
  const parameters = consumeUrlParameters();

  if (parameters.hasControls && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    return function FramedRoot() {
      return <FramedPreview parameters={parameters} />;
    };
  }

  const LaunchedApp = lazy(async () => ({ default: await launchBrowserApp(parameters) }));
  return function FullWindowRoot() {
    return (
      <>
        <Suspense>
          <LaunchedApp />
        </Suspense>
        {parameters.hasControls && <ControlDrawer parameters={parameters} />}
      </>
    );
  };
}
