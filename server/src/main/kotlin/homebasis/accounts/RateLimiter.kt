package homebasis.accounts

import homebasis.database.Database
import homebasis.database.selectList
import homebasis.database.shortenNetworkTimeout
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

/** A subject's requests in the current window. */
class RequestCount(private val limit: RateLimit, private val count: Int, private val secondsLeft: Long) {
    /** Throws a 429 above the limit. */
    fun checkLimit() {
        if (count <= limit.maxCount) return
        val delayText = if (secondsLeft <= 60) "a minute" else "${(secondsLeft + 59) / 60} minutes"
        val message = "Too many attempts. Try again in $delayText."
        throw ApiException(HttpStatus.TOO_MANY_REQUESTS, "too_many_attempts", message, retryAfterSeconds = secondsLeft)
    }
}

/** Fixed-window counters, stored in PostgreSQL so that all servers share them. Keys are HMACs, not personal data. */
@Singleton
class RateLimiter(private val database: Database, private val hasher: KeyedHasher) {
    /** Call before the limited operation, so that concurrent requests cannot exceed [limit]. Throws a 429 above it. */
    fun consumeQuota(limit: RateLimit, subject: String) =
        countRequests(limit, setOf(subject)).getValue(subject).checkLimit()

    /** Counts one request for each of [subjects]. Rows are locked in key order, which prevents deadlocks. */
    fun <Subject> countRequests(limit: RateLimit, subjects: Set<Subject>): Map<Subject, RequestCount> {
        val subjectsByKeyHash = subjects.associateBy { hasher.hashText(limit.name, "$it") }
        return database.withHandle { handle ->
            handle.shortenNetworkTimeout()
            handle.selectList(
                """
                INSERT INTO rate_limits AS existing
                SELECT key_hash, 1, now() + make_interval(secs => ?) FROM unnest(?::text[]) key_hash ORDER BY key_hash
                ON CONFLICT (key_hash) DO UPDATE SET
                  request_count = CASE WHEN existing.resets_at > now() THEN existing.request_count + 1 ELSE 1 END,
                  resets_at = CASE WHEN existing.resets_at > now() THEN existing.resets_at ELSE excluded.resets_at END
                RETURNING key_hash, request_count, ceil(extract(epoch FROM resets_at - now())) AS seconds_left
                """,
                limit.window.seconds,
                subjectsByKeyHash.keys.toTypedArray(),
            ) {
                val subject = subjectsByKeyHash.getValue(getString("key_hash"))
                subject to RequestCount(limit, getInt("request_count"), getLong("seconds_left"))
            }.toMap()
        }
    }

    fun releaseQuota(limit: RateLimit, subject: String) {
        val sql = "UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = ? AND request_count > 0"
        database.withHandle { it.execute(sql, hasher.hashText(limit.name, subject)) }
    }

    fun resetQuota(handle: Handle, limit: RateLimit, subject: String) {
        handle.execute("DELETE FROM rate_limits WHERE key_hash = ?", hasher.hashText(limit.name, subject))
    }

    /** Skips locked rows, because waiting for one could deadlock with [countRequests]. */
    fun removeExpired() {
        val expiredKeysSql = "SELECT key_hash FROM rate_limits WHERE resets_at < now() FOR UPDATE SKIP LOCKED"
        database.withHandle { it.execute("DELETE FROM rate_limits WHERE key_hash IN ($expiredKeysSql)") }
    }
}
