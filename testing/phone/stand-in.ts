/**
 * The type of a stand-in for a part of a library: `StandIn<typeof Real.name>`. It takes the real parameters. It may
 * leave fields out of what it gives, but can't invent or misspell one.
 */
export type StandIn<Real> = Real extends (...parameters: infer Parameters) => infer Result
  ? (...parameters: Parameters) => StandIn<Result>
  : Real extends Promise<infer Value>
    ? Promise<StandIn<Value>>
    : Real extends string
      ? `${Real}`
      : Real extends readonly (infer Item)[]
        ? StandIn<Item>[]
        : Real extends object
          ? { [Key in keyof Real]?: StandIn<Real[Key]> }
          : Real;
