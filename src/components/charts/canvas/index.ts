/** These modules import Skia. Load them only through `loadCanvases`. */
export { BarCanvas, LineCanvas } from './ColumnCanvases';
export { DonutCanvas } from './DonutCanvas';
