import { router } from 'expo-router';

/** Goes back, or to Ride when a deep link opened the screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every stacked screen and selects the tab at `href`. */
export function navigateToTab(href: '/' | '/check' | '/shops' | '/learn' | '/bikes'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}
