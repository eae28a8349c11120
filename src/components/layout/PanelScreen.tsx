import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';

import { type FormScrollHandle, FormScrollView } from '../forms/FormScrollView';
import { Panel, type PanelProps } from './Panel';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame, useBottomPadding } from './ScreenFrame';

export interface PanelScreenProps extends Omit<PanelProps, 'children'> {
  /** The panel's content: usually a `HeadlineTile` and a `StatRow`. */
  panel?: ReactNode;
  /** The sections beneath the arch. */
  children?: ReactNode;
}

/** A scrolling screen that opens with the panel. For an unbounded list, use `PanelList`. */
export function PanelScreen({ panel, children, ...header }: PanelScreenProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const scrollRef = useRef<FormScrollHandle>(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame>
      <FormScrollView ref={scrollRef} contentStyle={{ paddingBottom }}>
        <Panel {...header}>{panel}</Panel>
        <ScreenBody>{children}</ScreenBody>
      </FormScrollView>
    </ScreenFrame>
  );
}
