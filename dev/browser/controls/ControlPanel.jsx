import { useEffect, useState } from 'react';

import { SAMPLE_PIN } from '../../sampleData/createSampleCafe';
import { LAUNCH_EVENT } from '../launchBrowserApp';
import { createUrl } from '../urlParameters';
import { CameraControls } from './CameraControls';

function StandInControls({ flipsignDev, parameters, onActionDone }) {
  const { camera, disk, network } = flipsignDev.services;
  const [isDiskFull, setIsDiskFull] = useState(false);

  function toggleFullDisk({ target }) {
    setIsDiskFull(target.checked);
    if (target.checked) disk.failWrites();
    else disk.clearFaults();
  }

  function toggleRealCamera({ target }) {
    window.location.assign(createUrl({ camera: target.checked ? 'real' : null }));
  }

  return (
    <>
      <h2>Data</h2>
      <div className="preview-row">
        <button
          disabled={isDiskFull}
          onClick={() => flipsignDev.loadSampleCafe().then(onActionDone)}
        >
          Sample café
        </button>
        <button disabled={isDiskFull} onClick={() => flipsignDev.reset().then(onActionDone)}>
          Empty install
        </button>
      </div>
      <p>
        Both replace this device’s data. The café’s PIN is <strong>{SAMPLE_PIN}</strong>.
      </p>

      <h2>Camera</h2>
      {!parameters.isCameraReal && <CameraControls camera={camera} onActionDone={onActionDone} />}
      <label>
        Use the real camera
        <input checked={parameters.isCameraReal} onChange={toggleRealCamera} type="checkbox" />
      </label>

      <h2>Device</h2>
      <label>
        Offline
        <input onChange={({ target }) => network.setOnline(!target.checked)} type="checkbox" />
      </label>
      <label>
        Full disk
        <input checked={isDiskFull} onChange={toggleFullDisk} type="checkbox" />
      </label>
      <a
        href={createUrl({ device: parameters.deviceName === '1' ? '2' : '1' })}
        rel="noreferrer"
        target="_blank"
      >
        Open the other device in a new tab
      </a>
    </>
  );
}

/** Shows `children`, then the controls of the stand-ins, which reset at each launch of the app. */
export function ControlPanel({ children, ...controlProps }) {
  const [launch, setLaunch] = useState(null);

  useEffect(() => {
    window.addEventListener(LAUNCH_EVENT, setLaunch);
    return () => window.removeEventListener(LAUNCH_EVENT, setLaunch);
  }, []);

  return (
    <div className="preview-panel">
      <h1>Flipsign preview</h1>
      {children}
      {launch && (
        <StandInControls flipsignDev={launch.detail} key={launch.timeStamp} {...controlProps} />
      )}
    </div>
  );
}
