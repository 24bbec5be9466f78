import express, { type Express } from 'express';

import { createDriveRouter } from './driveRouter.js';
import { FakeAccounts } from './fakeAccounts.js';
import { FakeDrive } from './fakeDrive.js';
import { FakeFaults } from './fakeFaults.js';
import { createOAuthRouter } from './oauthRouter.js';

export interface GoogleFake {
  app: Express;
  accounts: FakeAccounts;
  drive: FakeDrive;
  faults: FakeFaults;
}

/** Creates a stand-in for Google's token, certificate and Drive endpoints, with a test login. */
export function createGoogleFake(): GoogleFake {
  const accounts = new FakeAccounts();
  const drive = new FakeDrive();
  const faults = new FakeFaults();
  const app = express()
    .use(createOAuthRouter(accounts, faults))
    .use(createDriveRouter(accounts, drive, faults));
  return { app, accounts, drive, faults };
}
