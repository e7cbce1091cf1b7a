/** No response arrived: the connection failed or timed out. The server may have run the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
