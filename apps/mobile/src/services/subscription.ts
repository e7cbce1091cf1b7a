export type Listener<Value> = (value: Value) => void;

export type Unsubscribe = () => void;
