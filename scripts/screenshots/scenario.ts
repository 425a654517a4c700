import type { DemoDeployment } from './preview-environment.ts';
import type { PreviewPhone } from './preview-phone.ts';

export interface ScenarioContext extends Pick<DemoDeployment, 'server' | 'clock' | 'demo'> {
  phone: PreviewPhone;
  /** Saves the current screen in each variant. */
  captureScreen: (name: string) => Promise<void>;
}

/** Each file under `scenarios/` exports `SCENARIOS`. Every scenario starts from a fresh copy of the demo fleet. */
export type Scenarios = Record<string, (context: ScenarioContext) => Promise<void>>;
