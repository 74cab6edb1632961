export abstract class HealthProbe {
  /** Whether the engines can answer requests now. */
  abstract isHealthy(): Promise<boolean>;
}
