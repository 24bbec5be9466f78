export type SqlValue = string | number | null;

export interface SqlConnection {
  selectAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Resolves with the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /** Creates the file when it does not exist. */
  connect(): Promise<SqlConnection>;
  getUri(): string;
  /** Renames the closed file, so that the next `connect` starts with an empty database. */
  moveAside(): Promise<void>;
  /** Deletes every file that `moveAside` has kept. */
  deleteMovedFiles(): Promise<void>;
}
