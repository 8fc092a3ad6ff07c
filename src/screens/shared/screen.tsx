import type { ReactNode } from 'react';

import { Page, PageBody, type PageBodyProps } from '../../ui/page';
import { useAndroidBack } from './use-android-back';
import { useGoBack } from './use-go-back';
import { WindowTitle } from './window-title';

interface ScreenProps extends PageBodyProps {
  title: string;
  /** Overrides back navigation, for the title bar's button and Android's. Null hides the button. */
  onBack?: (() => void) | null;
  actions?: ReactNode;
}

/** A whole screen. A home's tab sits under the home's own title bar, and uses `PageBody` alone. */
export function Screen({ title, onBack, actions, ...body }: ScreenProps): ReactNode {
  const goBack = useGoBack();
  useAndroidBack(onBack ?? undefined);
  return (
    <Page title={title} onBack={onBack === null ? undefined : (onBack ?? goBack)} actions={actions} width={body.width}>
      <WindowTitle title={title} />
      <PageBody {...body} />
    </Page>
  );
}
