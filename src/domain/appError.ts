import type { TranslationKey } from '../i18n/translationKey';

export type MessageParameters = Record<string, string | number>;

/** A failure with a known cause. `messageKey` is shown to the user; `message` is for developers. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly messageKey: TranslationKey,
    message: string,
    readonly messageParameters: MessageParameters = {},
  ) {
    super(message);
  }
}

/** The serializable form of any thrown value, as stored in Redux and rendered by screens. */
export interface ErrorDescriptor {
  messageKey: TranslationKey;
  messageParameters: MessageParameters;
}

function isErrorDescriptor(error: unknown): error is ErrorDescriptor {
  return typeof error === 'object' && error !== null && 'messageKey' in error;
}

export function toErrorDescriptor(error: unknown): ErrorDescriptor {
  return isErrorDescriptor(error)
    ? { messageKey: error.messageKey, messageParameters: error.messageParameters }
    : { messageKey: 'errors.unexpected', messageParameters: {} };
}
