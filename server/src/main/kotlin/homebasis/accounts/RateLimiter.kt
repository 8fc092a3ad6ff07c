package homebasis.accounts

import homebasis.database.Database
import homebasis.database.selectFirst
import homebasis.http.ApiException
import homebasis.settings.Settings
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.time.Duration

class RateLimit(val name: String, val maxCount: Int, val window: Duration)

val MAILS_PER_ADDRESS: RateLimit = RateLimit("mails", 10, Duration.ofHours(1))
val PASSWORD_FAILURES_PER_ADDRESS: RateLimit = RateLimit("passwords", 20, Duration.ofMinutes(15))

val Settings.requestsPerAccount: RateLimit
    get() = RateLimit("requests", accountRequestsPerMinute, Duration.ofMinutes(1))

val Settings.attemptsPerClient: RateLimit
    get() = RateLimit("attempts", clientAttemptsPerHour, Duration.ofHours(1))

/** The parameters are the key's hash, the window in seconds, and those of [condition]. */
private fun buildCountSql(condition: String): String =
    """
    INSERT INTO rate_limits AS existing SELECT ?, 1, now() + make_interval(secs => ?) WHERE $condition
    ON CONFLICT (key_hash) DO UPDATE SET
      request_count = CASE WHEN existing.resets_at > now() THEN existing.request_count + 1 ELSE 1 END,
      resets_at = CASE WHEN existing.resets_at > now() THEN existing.resets_at ELSE excluded.resets_at END
    RETURNING request_count, ceil(extract(epoch FROM resets_at - now())) AS seconds_left
    """

private val COUNT_SQL = buildCountSql("true")
private val COUNT_IF_SESSION_EXISTS_SQL = buildCountSql("EXISTS (SELECT FROM sessions WHERE id = ? AND user_id = ?)")

/** Fixed-window counters, stored in PostgreSQL so that all servers share them. Keys are HMACs, not personal data. */
@Singleton
class RateLimiter(private val database: Database, private val hasher: KeyedHasher) {
    /** Call before the limited operation, so that concurrent requests cannot exceed [limit]. Throws a 429 above it. */
    fun consumeQuota(limit: RateLimit, subject: String) {
        countRequest(COUNT_SQL, limit, subject)
    }

    /**
     * [consumeQuota] for the caller's account. Returns false and counts nothing if the caller's session has ended.
     * Every API request needs both checks, so they share one statement.
     */
    fun consumeQuotaIfSignedIn(limit: RateLimit, caller: Caller): Boolean =
        countRequest(COUNT_IF_SESSION_EXISTS_SQL, limit, "${caller.userId}", caller.sessionId, caller.userId)

    fun releaseQuota(limit: RateLimit, subject: String) {
        val sql = "UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = ? AND request_count > 0"
        database.withHandle { it.execute(sql, hasher.hashText(limit.name, subject)) }
    }

    fun resetQuota(handle: Handle, limit: RateLimit, subject: String) {
        handle.execute("DELETE FROM rate_limits WHERE key_hash = ?", hasher.hashText(limit.name, subject))
    }

    fun removeExpired() {
        database.withHandle { it.execute("DELETE FROM rate_limits WHERE resets_at < now()") }
    }

    /** Returns false if the condition of [sql] does not hold. */
    private fun countRequest(sql: String, limit: RateLimit, subject: String, vararg conditionValues: Any): Boolean {
        val keyHash = hasher.hashText(limit.name, subject)
        val (count, secondsLeft) = database.withHandle { handle ->
            handle.selectFirst(sql, keyHash, limit.window.seconds, *conditionValues) {
                getInt("request_count") to getLong("seconds_left")
            }
        } ?: return false
        if (count <= limit.maxCount) return true
        val delayText = if (secondsLeft <= 60) "a minute" else "${(secondsLeft + 59) / 60} minutes"
        val message = "Too many attempts. Try again in $delayText."
        throw ApiException(HttpStatus.TOO_MANY_REQUESTS, "too_many_attempts", message, retryAfterSeconds = secondsLeft)
    }
}
