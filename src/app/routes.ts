import { inject } from '@angular/core';
import { Router, type CanActivateFn, type CanMatchFn, type Routes } from '@angular/router';
import { Account } from './services/account';
import { SignInPage } from './sign-in/sign-in-page';

const isSignedIn: CanMatchFn = () => inject(Account).user() !== null || inject(Router).parseUrl('/sign-in');
const isSignedOut: CanActivateFn = () => inject(Account).user() === null || inject(Router).parseUrl('/home');

export const ROUTES: Routes = [
  { path: 'sign-in', component: SignInPage, canActivate: [isSignedOut] },
  {
    path: '',
    // Checked on every navigation, and before the screens behind it are fetched.
    canMatch: [isSignedIn],
    loadChildren: async (): Promise<Routes> => (await import('./signed-in-routes')).SIGNED_IN_ROUTES,
  },
];
