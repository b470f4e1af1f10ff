// Pieces of ONNX graphs. Protocol Buffers messages merge when joined, so a piece that is
// appended to the recogniser's file becomes part of its graph.
import proto from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = proto.onnx;
const { FLOAT, INT8, INT64 } = TensorProto.DataType;
const { INT, INTS } = AttributeProto.AttributeType;
const TYPES = { Float32Array: FLOAT, Int8Array: INT8, BigInt64Array: INT64 };

export const TO_FLOAT = { to: FLOAT };

const toAttribute = ([name, value]) =>
  Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value };
const floats = (name) => ({ name, type: { tensorType: { elemType: FLOAT } } });

/** `node` and `constant` add to the graph, and give the name of the value that they make. */
export function startGraph() {
  const graph = { node: [], initializer: [] };
  const newName = () => `letters.${graph.node.length + graph.initializer.length}`;
  return {
    node(opType, input, attributes = {}, name = newName()) {
      const attribute = Object.entries(attributes).map(toAttribute);
      graph.node.push({ opType, input, output: [name], attribute });
      return name;
    },
    constant(values, dims = [values.length]) {
      const [name, rawData] = [newName(), new Uint8Array(values.slice().buffer)];
      graph.initializer.push({ name, dims, dataType: TYPES[values.constructor.name], rawData });
      return name;
    },
    encode({ inputs = [], output, ...model }) {
      const ends = { input: inputs.map(floats), output: [floats(output)] };
      return ModelProto.encode({ ...model, graph: { ...graph, ...ends } }).finish();
    },
  };
}

export const reshape = ({ node, constant }, input, shape) =>
  node('Reshape', [input, constant(BigInt64Array.from(shape, BigInt))]);
