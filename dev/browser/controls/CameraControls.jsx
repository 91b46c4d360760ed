import { useState } from 'react';

import { PERMISSION_STATES } from '../../fakes/createFakePermission';
import { SAMPLE_QR_ITEMS } from '../../sampleData/cafeContent';

/** Controls of the simulated camera. */
export function CameraControls({ camera, onActionDone }) {
  const [isScannerClosed, setIsScannerClosed] = useState(false);

  function scanText(text) {
    setIsScannerClosed(!camera.isMounted());
    if (!camera.isMounted()) return;
    camera.emitCode({ data: text });
    onActionDone?.();
  }

  function scanTypedText(event) {
    event.preventDefault();
    scanText(event.target.elements.code.value);
  }

  return (
    <>
      <div className="preview-row">
        {SAMPLE_QR_ITEMS.map(({ qrValue, title }) => (
          <button key={qrValue} onClick={() => scanText(qrValue)} title={title}>
            {qrValue}
          </button>
        ))}
      </div>
      <form className="preview-row" onSubmit={scanTypedText}>
        <input
          aria-label="Text to scan"
          autoCapitalize="none"
          maxLength={500}
          name="code"
          placeholder="Any other code"
          required
        />
        <button>Scan</button>
      </form>
      {isScannerClosed && <p role="alert">Open the scanner in the app first.</p>}
      <label>
        Permission
        <select
          defaultValue="granted"
          onChange={({ target }) => camera.setPermission(target.value)}
        >
          {PERMISSION_STATES.map((state) => (
            <option key={state}>{state}</option>
          ))}
        </select>
      </label>
      <label>
        Camera fails to start
        <input
          onChange={({ target }) => camera.setStartMode(target.checked ? 'error' : 'ready')}
          type="checkbox"
        />
      </label>
    </>
  );
}
