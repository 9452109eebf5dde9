// The library's own mock always shows a sheet's content. This one opens and closes.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle, useRef, useState } = require('react');

  function BottomSheetModal({ ref, children, onChange, onDismiss }) {
    const [shown, setShown] = useState(false);
    const presented = useRef(false);
    const moveTo = (index: number) => {
      if (presented.current === index >= 0) return;
      presented.current = index >= 0;
      setShown(presented.current);
      onChange?.(index);
      if (!presented.current) onDismiss?.();
    };
    useImperativeHandle(ref, () => ({
      present: () => moveTo(0),
      dismiss: () => moveTo(-1),
      close: () => moveTo(-1),
    }));
    return shown ? children : null;
  }

  return { __esModule: true, ...require('@gorhom/bottom-sheet/mock'), BottomSheetModal };
});
