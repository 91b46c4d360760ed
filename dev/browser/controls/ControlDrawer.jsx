import { useState } from 'react';

import { ControlPanel } from './ControlPanel';

/** The controls behind a handle at the window's edge. */
export function ControlDrawer({ parameters }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = () => setIsOpen(false);

  return (
    <div className="preview">
      <button
        aria-label="Preview controls"
        className="preview-handle"
        onClick={() => setIsOpen(true)}
      />
      <div className="preview-drawer" hidden={!isOpen}>
        <ControlPanel onActionDone={closeDrawer} parameters={parameters}>
          <button onClick={closeDrawer}>Close controls</button>
        </ControlPanel>
      </div>
    </div>
  );
}
