import type { TestProject } from 'vitest/node';
import { exportForPhones } from '../../../../scripts/lib/phone-export.js';

export default function exportBundles(project: TestProject) {
  const { android, ios } = exportForPhones();
  project.provide('bundles', { android: android.bundle, ios: ios.bundle });
}
