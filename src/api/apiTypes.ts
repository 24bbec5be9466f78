import type { components, operations } from './schema.generated';

type Schemas = components['schemas'];

export type BackupFile = Schemas['BackupFile'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type SignInRequest = Schemas['SignInRequest'];
export type SignInResponse = Schemas['SignInResponse'];
export type UploadQuery = operations['uploadBackup']['parameters']['query'];
