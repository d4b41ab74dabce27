function listCompletedStages(state) {
  const evidenceByStage = {
    draft: state.hasPage,
    book: state.bookedSessionId,
    make: state.hasRecording,
    share: state.hasSharedRecording,
    launch: state.publishedProductId ?? state.hasSale,
    getPaid: state.hasSale,
  };
  return Object.keys(evidenceByStage).filter((stage) => evidenceByStage[stage]);
}

/** The step follows the furthest completed stage: a song recorded at home needs no booking. */
function chooseNextStep(state) {
  if (state.hasSale) {
    return { stage: null, action: 'openWallet' };
  }
  if (state.publishedProductId) {
    return { stage: 'getPaid', action: 'promoteLaunch', targetId: state.publishedProductId };
  }
  // Only its owner can share a recording, so a project of other people's takes skips that stage.
  if (state.hasSharedRecording || (state.hasRecording && !state.shareableFileId)) {
    return state.draftProductId
      ? { stage: 'launch', action: 'publishLaunch', targetId: state.draftProductId }
      : { stage: 'launch', action: 'createLaunch' };
  }
  if (state.hasRecording) {
    return { stage: 'share', action: 'shareRecording', targetId: state.shareableFileId };
  }
  if (state.bookedSessionId) {
    return { stage: 'make', action: 'recordTake', targetId: state.bookedSessionId };
  }
  if (state.draftSessionId) {
    return { stage: 'book', action: 'scheduleSession', targetId: state.draftSessionId };
  }
  return state.hasPage
    ? { stage: 'book', action: 'bookSession' }
    : { stage: 'draft', action: 'writePage' };
}

/** Replaces the `state` of a project row with its `completedStages` and `nextStep`. */
export function addProgress({ state: itemState, ...project }) {
  const state = { ...itemState, hasPage: project.pageIds.length > 0 };
  return {
    ...project,
    completedStages: listCompletedStages(state),
    nextStep: {
      ...chooseNextStep(state),
      projectId: project.id,
      projectName: project.name,
      isFilm: state.isFilm,
    },
  };
}
