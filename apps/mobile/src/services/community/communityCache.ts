import type { Comment, Page, Post } from "@savana/core";
import {
  type InfiniteData,
  matchQuery,
  type Query,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { communityKeys } from "./queryKeys";

type Pages<Item> = InfiniteData<Page<Item>>;

function withItems<Item>(data: Pages<Item>, change: (items: Item[]) => Item[]): Pages<Item> {
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: change(page.items) })) };
}

/**
 * Shows a change that the server has accepted in every list that holds the item. A fetch that was
 * under way may still bring the state from before, so the change is made again when that lands.
 * Making one twice must therefore be the same as making it once.
 */
export class CommunityCache {
  private readonly afterFetch = new WeakMap<object, (() => void)[]>();

  constructor(private readonly queryClient: QueryClient) {
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated") return;
      const query = event.query as Query;
      if (query.state.fetchStatus === "idle") this.changeAgain(query);
      if (event.action.type === "success" && !event.action.manual) this.shareWithFeeds(query);
    });
  }

  postsInFeeds(): Post[] {
    return this.queryClient
      .getQueriesData<Pages<Post>>({ queryKey: communityKeys.feeds })
      .flatMap(([, feed]) => feed?.pages ?? [])
      .flatMap((page) => page.items);
  }

  findInFeeds(postId: string): Post | undefined {
    return this.postsInFeeds().find((post) => post.id === postId);
  }

  removeFromFeeds(postId: string): void {
    this.removeFromLists(communityKeys.feeds, postId);
  }

  changeLists<Item>(queryKey: QueryKey, change: (items: Item[]) => Item[]): void {
    this.change<Pages<Item>>(queryKey, (list) => withItems(list, change));
  }

  removeFromLists(queryKey: QueryKey, id: string): void {
    this.changeLists<{ id: string }>(queryKey, (items) => items.filter((item) => item.id !== id));
  }

  changePost(postId: string, fields: Partial<Post>): void {
    this.changeInFeeds(postId, fields);
    this.change<Post>(communityKeys.post(postId), (post) => ({ ...post, ...fields }));
  }

  changeComment({ id, postId }: Pick<Comment, "id" | "postId">, fields: Partial<Comment>): void {
    this.changeLists<Comment>(communityKeys.discussion(postId), (comments) =>
      comments.map((comment) => (comment.id === id ? { ...comment, ...fields } : comment)),
    );
  }

  refresh(...queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) void this.queryClient.invalidateQueries({ queryKey });
  }

  /** Fetching a feed again would move it under the reader, so its posts are checked in place. */
  refreshAllButFeeds(): void {
    void this.queryClient.invalidateQueries({
      queryKey: communityKeys.all,
      predicate: (query) => !matchQuery({ queryKey: communityKeys.feeds }, query),
    });
  }

  /** Even if its screen has been left, because the feeds show its counts. */
  refreshPost(postId: string): void {
    void this.queryClient.refetchQueries({ queryKey: communityKeys.post(postId) });
  }

  refreshWhenNextShown(queryKey: QueryKey): void {
    void this.queryClient.invalidateQueries({ queryKey, refetchType: "none" });
  }

  private changeAgain(query: Query): void {
    const changes = this.afterFetch.get(query) ?? [];
    this.afterFetch.delete(query);
    for (const apply of changes) apply();
  }

  /** A post that was fetched by itself is newer than the feeds' copies of it. */
  private shareWithFeeds(fetched: Query): void {
    if (!matchQuery({ queryKey: communityKeys.posts }, fetched)) return;
    const post = fetched.state.data as Post;
    this.changeInFeeds(post.id, post);
  }

  private changeInFeeds(postId: string, fields: Partial<Post>): void {
    const change = (post: Post): Post => (post.id === postId ? { ...post, ...fields } : post);
    this.changeLists<Post>(communityKeys.feeds, (posts) => posts.map(change));
  }

  private change<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
    for (const query of this.queryClient.getQueryCache().findAll({ queryKey })) {
      const apply = (): void => {
        // The rest of the data is no fresher than it was.
        const updatedAt = query.state.isInvalidated ? 0 : query.state.dataUpdatedAt;
        this.queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data), {
          updatedAt,
        });
      };
      apply();
      if (query.state.fetchStatus === "idle") continue;
      this.afterFetch.set(query, [...(this.afterFetch.get(query) ?? []), apply]);
    }
  }
}
