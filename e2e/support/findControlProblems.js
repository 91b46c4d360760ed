import { SIZE } from '../../src/constants/layout';

/** Resolves to a description of each visible control that lacks a role, a label or a 44 pt target. */
export function findControlProblems(page) {
  return page.evaluate((minSize) => {
    const controls = [...document.querySelectorAll('button, input, textarea, [tabindex="0"]')];
    return controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      .filter((control) => control.offsetWidth * control.offsetHeight > 0)
      .flatMap((control) => {
        const { offsetWidth: width, offsetHeight: height } = control;
        const label = control.getAttribute('aria-label');
        const hasRole = control.matches('button, input, textarea, [role]');
        const name = label ?? control.outerHTML.slice(0, 120);
        return [
          !hasRole && `${name}: no role`,
          !label && `${name}: no label`,
          Math.min(width, height) < minSize && `${name}: ${width} × ${height}`,
        ].filter(Boolean);
      });
  }, SIZE.touchTarget);
}
