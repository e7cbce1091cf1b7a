import { exportPreview } from '../../harness/export-preview';

/** Exports before the test files start, so that they do not all export at once. */
export function setup() {
  exportPreview();
}
