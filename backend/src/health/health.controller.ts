import { Controller, Get, ServiceUnavailableException } from '@nestjs/common';

import { HealthProbe } from './health-probe';

@Controller('health')
export class HealthController {
  constructor(private readonly probe: HealthProbe) {}

  @Get()
  async getHealth(): Promise<{ status: 'ok' }> {
    if (!(await this.probe.isHealthy())) {
      throw new ServiceUnavailableException('Map data is unavailable');
    }
    return { status: 'ok' };
  }
}
