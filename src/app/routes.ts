import { inject } from '@angular/core';
import { Router, type CanActivateFn, type CanMatchFn, type Routes } from '@angular/router';
import { HOME_URL, SEGMENTS, SIGN_IN_URL } from './paths';
import { Account } from './services/account';
import { SignInPage } from './sign-in/sign-in-page';

const isSignedIn: CanMatchFn = () => inject(Account).user() !== null || inject(Router).parseUrl(SIGN_IN_URL);
const isSignedOut: CanActivateFn = () => inject(Account).user() === null || inject(Router).parseUrl(HOME_URL);

export const ROUTES: Routes = [
  { path: SEGMENTS.signIn, component: SignInPage, canActivate: [isSignedOut] },
  {
    path: '',
    // Checked on every navigation, and before the screens behind it are fetched.
    canMatch: [isSignedIn],
    loadChildren: async (): Promise<Routes> => (await import('./signed-in-routes')).SIGNED_IN_ROUTES,
  },
];
