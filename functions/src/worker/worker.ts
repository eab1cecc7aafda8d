// The entry point of the worker thread. No task may use OpenCV, which only the main thread loads.
export { renderStrands } from '../rendering/haircut/strands/renderStrands';
export { traceScene } from '../rendering/scene/tracing/traceScene';
export { runIdentityNetwork, runMobileNet } from '../vision/tensorFlowNetworks';
