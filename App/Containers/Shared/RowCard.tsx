import { Children, Fragment, type ReactElement, type ReactNode } from 'react';

import { Card } from '../../Components/Card';
import { Divider } from '../../Components/Divider';

/** A card with a divider between each two of its rows. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isList>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
