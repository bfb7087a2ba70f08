import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { PreviewPage } from './page/PreviewPage';
import { startPreviewApp } from './startPreviewApp';

// One bundle serves three documents: the sign-in redirect, the app, and the page that frames it.
const isSignInRedirect = window.opener !== null && maybeCompleteAuthSession().type === 'success';
const isApp = new URLSearchParams(window.location.search).has('app');

if (!isSignInRedirect) registerRootComponent(isApp ? startPreviewApp() : PreviewPage);
