import { AttributeType, createValueInfo, DataType, type Graph, insertNode } from './onnx-graph';

/** The number of characters that the recognizer returns for each time step, most probable first. */
export const CANDIDATE_COUNT = 5;

/** The published graph accepts only a height of 48 pixels, because it averages exactly three rows of features. */
export function allowAnyInputHeight(graph: Graph): void {
  graph.input = [createValueInfo('x', DataType.FLOAT)];
  for (const pooling of graph.node.filter(({ opType }) => opType === 'AveragePool')) {
    const attribute = [{ name: 'axes', type: AttributeType.INTS, ints: [2] }];
    pooling.input = [insertNode(graph, pooling, { opType: 'ReduceMean', input: pooling.input, attribute })];
    pooling.attribute = ['kernel_shape', 'strides'].map((name) => ({ name, type: AttributeType.INTS, ints: [1, 2] }));
  }
}

/** Outputs `probabilities` and `indexes` of the best candidates, instead of 6,625 probabilities for each time step. */
export function limitOutputToCandidates(graph: Graph): void {
  graph.node.push({
    opType: 'TopK',
    input: graph.output.map(({ name }) => name ?? ''),
    output: ['probabilities', 'indexes'],
    attribute: [{ name: 'k', type: AttributeType.INT, i: CANDIDATE_COUNT }],
  });
  graph.output = [createValueInfo('probabilities', DataType.FLOAT), createValueInfo('indexes', DataType.INT64)];
}
