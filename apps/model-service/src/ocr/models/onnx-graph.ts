import onnxProto, { type onnx } from 'onnx-proto';

export type GraphNode = { opType: string; input: string[]; output: string[]; attribute: onnx.IAttributeProto[] };

/** `node` is in topological order. */
export type Graph = { node: GraphNode[]; input: onnx.IValueInfoProto[]; output: onnx.IValueInfoProto[] };

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

export const { AttributeType } = AttributeProto;
export const { DataType } = TensorProto;

/** Applies `edit` to the graph of a serialized ONNX model, and removes the nodes that no output needs afterwards. */
export function editModel(modelBytes: Uint8Array, edit: (graph: Graph) => void): Uint8Array {
  const model = ModelProto.decode(modelBytes);
  const graph = model.graph as Graph;
  edit(graph);
  removeUnusedNodes(graph);
  return ModelProto.encode(model).finish();
}

/** Returns the node that computes an input of `node`. */
export function findInputNode(graph: Graph, node: GraphNode | undefined, inputIndex: number): GraphNode | undefined {
  return graph.node.find(({ output }) => output[0] === node?.input[inputIndex]);
}

export function findConstantInput(graph: Graph, node: GraphNode, inputIndex: number): onnx.ITensorProto | undefined {
  const inputNode = findInputNode(graph, node, inputIndex);
  return inputNode?.opType === 'Constant' ? (inputNode.attribute[0]?.t ?? undefined) : undefined;
}

/** Inserts a node before `successor` and returns the name of its output. */
export function insertNode(graph: Graph, successor: GraphNode, node: Omit<GraphNode, 'output'>): string {
  const outputName = `inserted_${graph.node.length}`;
  graph.node.splice(graph.node.indexOf(successor), 0, { ...node, output: [outputName] });
  return outputName;
}

/** Declares a graph input or output of any shape. */
export function createValueInfo(name: string, elemType: onnx.TensorProto.DataType): onnx.IValueInfoProto {
  return { name, type: { tensorType: { elemType } } };
}

function removeUnusedNodes(graph: Graph): void {
  const usedNames = new Set(graph.output.map(({ name }) => name));
  const isUsed = (node: GraphNode): boolean => node.output.some((name) => usedNames.has(name));
  for (const node of graph.node.toReversed()) {
    if (isUsed(node)) {
      node.input.forEach((name) => usedNames.add(name));
    }
  }
  graph.node = graph.node.filter(isUsed);
}
