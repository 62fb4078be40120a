import { type ReactElement, useMemo } from 'react';

import type { MapViewProps } from '../../App/Services/MapService';

function SerializedSource({ data }: { data: object }): ReactElement {
  return <div data-length={useMemo(() => JSON.stringify(data).length, [data])} />;
}

/**
 * Draws nothing, for measurements without maplibre-gl. On a phone the map is drawn natively, and
 * its only JavaScript cost is serializing each changed source, which this component repeats.
 */
export function BlankMap({ sources }: MapViewProps): ReactElement {
  return (
    <>
      {Object.entries(sources).map(([id, data]) => (
        <SerializedSource key={id} data={data} />
      ))}
    </>
  );
}
