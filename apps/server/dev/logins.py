"""The test logins that the seed creates."""

TEST_USER_EMAIL = "lin@example.com"
MODERATOR_EMAIL = "moderator@example.com"
MODERATOR_PASSWORD = "qiaolin-moderator"  # noqa: S105 (exists only in development databases)
