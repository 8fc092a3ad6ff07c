package homebasis.accounts

import homebasis.database.Database
import homebasis.database.rows
import homebasis.http.Refusal
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import java.time.Duration

class Rate(val name: String, val limit: Int, val window: Duration)

val MAILS_TO_ADDRESS: Rate = Rate("mails", 10, Duration.ofHours(1))
val PASSWORD_TRIES_FOR_ADDRESS: Rate = Rate("passwords", 20, Duration.ofMinutes(15))

/** Counts in fixed windows. They are kept in PostgreSQL, so every server sees them, under hashes that name nobody. */
@Singleton
class RateLimits(private val database: Database, private val hashes: KeyedHashes) {
    /** Counts before the work is done, so that tries made side by side cannot slip past the limit. */
    fun spend(rate: Rate, subject: String) {
        val (used, secondsLeft) = database.connect { sql ->
            sql.rows(
                """
                INSERT INTO rate_limits AS kept VALUES (?, 1, now() + make_interval(secs => ?))
                ON CONFLICT (key_hash) DO UPDATE SET
                  used = CASE WHEN kept.resets_at > now() THEN kept.used + 1 ELSE 1 END,
                  resets_at = CASE WHEN kept.resets_at > now() THEN kept.resets_at ELSE excluded.resets_at END
                RETURNING used, ceil(extract(epoch FROM resets_at - now())) AS seconds_left
                """,
                hashes.of(rate.name, subject),
                rate.window.seconds,
            ) { getInt("used") to getLong("seconds_left") }.single()
        }
        if (used <= rate.limit) return
        val wait = if (secondsLeft <= 60) "a minute" else "${(secondsLeft + 59) / 60} minutes"
        val message = "Too many attempts. Try again in $wait."
        throw Refusal(HttpStatus.TOO_MANY_REQUESTS, "too_many_attempts", message, retryAfterSeconds = secondsLeft)
    }

    fun refund(rate: Rate, subject: String) {
        val key = hashes.of(rate.name, subject)
        database.connect { it.execute("UPDATE rate_limits SET used = used - 1 WHERE key_hash = ? AND used > 0", key) }
    }

    fun reset(rate: Rate, subject: String) {
        database.connect { it.execute("DELETE FROM rate_limits WHERE key_hash = ?", hashes.of(rate.name, subject)) }
    }

    fun removeExpired() {
        database.connect { it.execute("DELETE FROM rate_limits WHERE resets_at < now()") }
    }
}
