import type { onnx } from 'onnx-proto';

import {
  AttributeType,
  DataType,
  findConstantInput,
  findInputNode,
  type Graph,
  type GraphNode,
  insertNode,
} from './onnx-graph';

/**
 * PP-OCRv4's published graphs follow each convolution with eight element-wise operators, which make ONNX Runtime leave
 * its blocked memory layout. This computes the same function with operators that it fuses or runs in that layout.
 */
export function fuseOperators(graph: Graph): void {
  for (const node of [...graph.node]) {
    replaceHardSwish(graph, node);
    replaceScalarAffine(graph, node);
  }
}

/** Replaces `x * Clip(x + 3, 0, 6) / 6` with `x * HardSigmoid(x)`. */
function replaceHardSwish(graph: Graph, node: GraphNode): void {
  const product = findInputNode(graph, node, 0);
  if (node.opType !== 'Div' || !product || findInputNode(graph, product, 1)?.opType !== 'Clip') {
    return;
  }
  const input = product.input.slice(0, 1);
  const attribute = [{ name: 'alpha', type: AttributeType.FLOAT, f: 1 / 6 }];
  node.opType = 'Mul';
  node.input = [...input, insertNode(graph, node, { opType: 'HardSigmoid', input, attribute })];
}

/** Replaces `scale * x + bias` with a batch normalization whose mean is 0 and whose variance is 1. */
function replaceScalarAffine(graph: Graph, node: GraphNode): void {
  const product = findInputNode(graph, node, 0);
  if (node.opType !== 'Add' || product?.opType !== 'Mul') {
    return;
  }
  const scale = readScalar(findConstantInput(graph, product, 0));
  const bias = readScalar(findConstantInput(graph, node, 1));
  if (scale === undefined || bias === undefined) {
    return;
  }
  const channelCount = countOutputChannels(graph, findInputNode(graph, product, 1));
  const parameters = [scale, bias, 0, 1].map((value) => {
    const t = { dataType: DataType.FLOAT, dims: [channelCount], floatData: Array<number>(channelCount).fill(value) };
    const attribute = [{ name: 'value', type: AttributeType.TENSOR, t }];
    return insertNode(graph, node, { opType: 'Constant', input: [], attribute });
  });
  node.opType = 'BatchNormalization';
  node.input = [...product.input.slice(1), ...parameters];
  node.attribute = [{ name: 'epsilon', type: AttributeType.FLOAT, f: 0 }];
}

function readScalar(tensor: onnx.ITensorProto | undefined): number | undefined {
  const bytes = tensor?.rawData;
  return bytes?.length === Float32Array.BYTES_PER_ELEMENT ? Buffer.from(bytes).readFloatLE() : undefined;
}

/** Only a convolution changes the channel count, which is the first dimension of its weights. */
function countOutputChannels(graph: Graph, node: GraphNode | undefined): number {
  if (!node) {
    throw new Error('a scalar affine operator must follow a Conv node');
  }
  return node.opType === 'Conv'
    ? Number(findConstantInput(graph, node, 1)?.dims?.[0])
    : countOutputChannels(graph, findInputNode(graph, node, 0));
}
