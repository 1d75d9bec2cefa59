from qiaolin.posts.models import Post
from qiaolin.search.documents import build_search_document


def index_post(post: Post) -> None:
    """Set the search columns of `post` from its content. The caller saves it."""
    document = build_search_document(f"{post.title}\n{post.body}")
    post.search_text = document.text
    post.search_tokens = document.tokens
