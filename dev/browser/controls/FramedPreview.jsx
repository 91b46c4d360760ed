import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { createUrl } from '../urlParameters';
import { ControlPanel } from './ControlPanel';

const SCREEN_SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 640 },
  Tablet: { width: 1180, height: 820 },
};
const PANEL_WIDTH = 320;
const FRAME_MARGIN = 72;

/** The app runs in an iframe, so that its window has the simulated device's dimensions. */
export function FramedPreview({ parameters }) {
  const [appUrl] = useState(() =>
    createUrl({ controls: '0', data: parameters.data, insets: '32,20' }),
  );
  const [sizeName, setSizeName] = useState('Phone');
  const windowSize = useWindowDimensions();
  const { width, height } = SCREEN_SIZES[sizeName];
  const scale = Math.min(
    1,
    (windowSize.width - PANEL_WIDTH - FRAME_MARGIN) / width,
    (windowSize.height - FRAME_MARGIN) / height,
  );

  return (
    <div className="preview preview-page">
      <main className="preview-stage">
        <iframe
          allow="camera; clipboard-write"
          src={appUrl}
          style={{ width, height, scale }}
          title="Flipsign"
        />
      </main>
      <aside style={{ width: PANEL_WIDTH }}>
        <ControlPanel parameters={parameters}>
          <div className="preview-row">
            {Object.keys(SCREEN_SIZES).map((name) => (
              <button aria-pressed={name === sizeName} key={name} onClick={() => setSizeName(name)}>
                {name}
              </button>
            ))}
          </div>
        </ControlPanel>
      </aside>
    </div>
  );
}
