import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** A link to an unknown path opens the first tab. */
export function NotFoundScreen(): ReactElement {
  return <Redirect href="/" />;
}
