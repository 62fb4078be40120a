import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between each two of its rows. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isList>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
