import { Logger } from '@nestjs/common';
import { Pool, type QueryResultRow } from 'pg';

const CONNECTION_TIMEOUT_MS = 4000;

export class Database {
  private readonly logger = new Logger(Database.name);
  private readonly pool: Pool;

  constructor(url: string, statementTimeoutMs: number) {
    this.pool = new Pool({
      connectionString: url,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      statement_timeout: statementTimeoutMs,
      // A server that has stopped responding cannot enforce statement_timeout.
      query_timeout: statementTimeoutMs + 1000,
      // Connections stay open, since each new one has to load PostGIS.
      idleTimeoutMillis: 0,
      keepAlive: true,
    });
    this.pool.on('error', (error) => this.logger.warn(`Idle connection lost: ${error.message}`));
  }

  async queryRows<Row extends QueryResultRow>(sql: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.pool.query<Row>(sql, values)).rows;
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
