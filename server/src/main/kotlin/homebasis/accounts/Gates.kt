package homebasis.accounts

import homebasis.database.DATABASE_THREADS
import homebasis.http.ClientAddresses
import homebasis.http.tooLarge
import homebasis.settings.Settings
import io.micronaut.http.HttpHeaders
import io.micronaut.http.HttpRequest
import io.micronaut.http.annotation.FilterMatcher
import io.micronaut.http.annotation.RequestFilter
import io.micronaut.http.annotation.ServerFilter
import io.micronaut.scheduling.annotation.ExecuteOn
import java.time.Duration

/** The request attribute that holds the [Caller]. */
const val CALLER = "caller"

private const val MAX_ANONYMOUS_BODY_BYTES = 16 * 1024

/** A subscriber gets a whole /64 of IPv6. An IPv4 address is shorter than that. */
private const val NETWORK_BYTES = 8

/** The route lets anybody try a password or a code, or have a mail sent. */
@FilterMatcher
annotation class CountsAsAttempt

/** Everything under these paths needs an access token whose session still exists. */
@ServerFilter("/account", "/account/**", "/properties/**", "/documents/**")
class SignedInGate(
    settings: Settings,
    private val signer: TokenSigner,
    private val sessions: Sessions,
    private val rateLimits: RateLimits,
) {
    private val rate = Rate("requests", settings.accountRequestsPerMinute, Duration.ofMinutes(1))

    @RequestFilter
    @ExecuteOn(DATABASE_THREADS)
    fun admit(request: HttpRequest<*>) {
        val header = request.headers[HttpHeaders.AUTHORIZATION]?.takeIf { it.startsWith("Bearer ", ignoreCase = true) }
        val caller = header?.let { signer.readAccessToken(it.substringAfter(' ')) }
        if (caller == null || !sessions.exists(caller)) throw unauthorized()
        rateLimits.spend(rate, "${caller.userId}")
        request.setAttribute(CALLER, caller)
    }
}

@CountsAsAttempt
@ServerFilter("/auth/**", "/account/**")
class AttemptGate(settings: Settings, private val clients: ClientAddresses, private val rateLimits: RateLimits) {
    private val rate = Rate("attempts", settings.clientAttemptsPerHour, Duration.ofHours(1))

    @RequestFilter
    @ExecuteOn(DATABASE_THREADS)
    fun admit(request: HttpRequest<*>) {
        rateLimits.spend(rate, clients.of(request).address.take(NETWORK_BYTES).joinToString("."))
    }
}

/** Only a signed-in user may have the server hold a large body. */
@ServerFilter("/auth/**")
class AnonymousBodyGate {
    @RequestFilter
    fun admit(request: HttpRequest<*>) {
        if (request.contentLength > MAX_ANONYMOUS_BODY_BYTES) throw tooLarge()
    }
}
