import { useEffect, useState } from 'react';
import QRCode from 'react-native-qrcode-svg';

import { createFakeCamera } from '../fakes/createFakeCamera';

const SCENE_STYLE = {
  position: 'absolute',
  inset: 0,
  background: 'linear-gradient(100deg, #4c535b, #858c94 55%, #565d65)',
};

const LABEL_STYLE = {
  position: 'absolute',
  top: '40%',
  left: '50%',
  width: 124,
  padding: 14,
  borderRadius: 6,
  background: '#f4f1e8',
  boxShadow: '0 2px 6px #0004',
  color: '#15152b',
  font: '600 13px/1.8 monospace',
  overflow: 'hidden',
  textAlign: 'center',
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
  transform: 'translate(-50%, -50%) rotate(-4deg)',
};

/**
 * The fake camera with an image: a steel door that carries the last simulated label.
 * `showLabel(text)` puts a label in view without scanning it.
 */
export function createSimulatedCamera() {
  let setSceneLabel = null;

  function Scene({ isTorchOn }) {
    const [label, setLabel] = useState(null);

    useEffect(() => {
      setSceneLabel = setLabel;
      return () => {
        setSceneLabel = null;
      };
    }, []);

    return (
      <div aria-hidden style={{ ...SCENE_STYLE, filter: isTorchOn ? 'brightness(1.3)' : 'none' }}>
        {label && (
          <div style={LABEL_STYLE}>
            <QRCode backgroundColor="transparent" size={124} value={label} />
            {/* The caption is CSS content, so that text queries see only the app's own text. */}
            <style>{'[data-caption]::after { content: attr(data-caption) }'}</style>
            <div data-caption={label} />
          </div>
        )}
      </div>
    );
  }

  const camera = createFakeCamera({ Scene });
  const showLabel = (text) => setSceneLabel?.(text);

  return {
    ...camera,
    showLabel,
    emitCode(event) {
      showLabel(event.raw ?? event.data);
      camera.emitCode(event);
    },
  };
}
