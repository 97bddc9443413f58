import { without } from 'es-toolkit';
import { create } from 'zustand';

/** The distance from the bottom of the screen to the top of some controls, or an open sheet. */
type ReservedArea = number | 'sheet';

const useToastPlacementStore = create<{ reservations: { area: ReservedArea }[] }>(() => ({
  reservations: [],
}));

/** Keeps toasts out of `area` until the returned function is called. */
export function reserveBottomArea(area: ReservedArea): () => void {
  const reservation = { area };
  useToastPlacementStore.setState(({ reservations }) => ({
    reservations: [...reservations, reservation],
  }));

  return () =>
    useToastPlacementStore.setState(({ reservations }) => ({
      reservations: without(reservations, reservation),
    }));
}

export function useReservedBottomArea(): ReservedArea {
  return useToastPlacementStore(({ reservations }) => {
    const areas = reservations.map(({ area }) => area);
    return areas.every((area) => area !== 'sheet') ? Math.max(0, ...areas) : 'sheet';
  });
}
