import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { applyOpacity, COLORS, TINT_OPACITY, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { moveLoopEdge } from '../../utils/mixing/timeline';
import FrameDragArea from './FrameDragArea';
import { ViewportContext } from './useViewport';
import { useWorkstation } from './WorkstationContext';

const REGION_HEIGHT = 28;

export default function LoopRegion({ scrubGesture }) {
  const { loopStore } = useWorkstation();
  const { pointsPerFrame } = useContext(ViewportContext);
  const { loop } = useStore(loopStore);
  const [draggedLoop, setDraggedLoop] = useState(null);
  if (!loop) {
    return null;
  }
  const getEdgeX = (edgeName) => (draggedLoop ?? loop)[edgeName] * pointsPerFrame;

  return (
    <>
      <View
        style={[
          styles.region,
          { left: getEdgeX('startFrame'), width: getEdgeX('endFrame') - getEdgeX('startFrame') },
        ]}
      />
      {['startFrame', 'endFrame'].map((edgeName) => (
        <FrameDragArea
          key={edgeName}
          frame={loop[edgeName]}
          parentGesture={scrubGesture}
          onPreview={(frame) =>
            setDraggedLoop(frame === null ? null : moveLoopEdge(loop, edgeName, frame))
          }
          onCommit={(frame) => loopStore.setState({ loop: moveLoopEdge(loop, edgeName, frame) })}
          style={[styles.handle, { left: getEdgeX(edgeName) - TOUCH_TARGET_SIZE / 2 }]}
        >
          <View style={styles.grip} />
        </FrameDragArea>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    bottom: 0,
    height: REGION_HEIGHT,
    backgroundColor: applyOpacity(COLORS.accent, TINT_OPACITY),
  },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  grip: { width: 6, height: REGION_HEIGHT, borderRadius: 3, backgroundColor: COLORS.accent },
});
