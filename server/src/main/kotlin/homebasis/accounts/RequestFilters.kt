package homebasis.accounts

import homebasis.database.DATABASE_EXECUTOR
import homebasis.http.ClientAddressResolver
import homebasis.settings.Settings
import io.micronaut.http.HttpHeaders
import io.micronaut.http.HttpRequest
import io.micronaut.http.annotation.FilterMatcher
import io.micronaut.http.annotation.RequestFilter
import io.micronaut.http.annotation.ServerFilter
import io.micronaut.scheduling.annotation.ExecuteOn

/** The request attribute that holds the [Caller]. */
const val CALLER = "caller"

/** An IPv6 subscriber controls a whole /64. An IPv4 address is shorter than this prefix, and is used in full. */
private const val NETWORK_PREFIX_BYTES = 8

/** Marks a route that verifies a password or a code, or sends a mail. */
@FilterMatcher
annotation class RateLimitedByClient

/** Requires an access token whose session still exists. */
@ServerFilter("/account", "/account/**", "/properties/**", "/documents/**")
class AuthenticationFilter(
    private val settings: Settings,
    private val signer: TokenSigner,
    private val rateLimiter: RateLimiter,
) {
    @RequestFilter
    @ExecuteOn(DATABASE_EXECUTOR)
    fun authenticateRequest(request: HttpRequest<*>) {
        val header = request.headers[HttpHeaders.AUTHORIZATION]?.takeIf { it.startsWith("Bearer ", ignoreCase = true) }
        val caller = header?.let { signer.verifyAccessToken(it.substringAfter(' ')) }
            ?: throw UnauthorizedException()
        val isSignedIn = rateLimiter.consumeQuotaIfSignedIn(settings.requestsPerAccount, caller)
        if (!isSignedIn) throw UnauthorizedException()
        request.setAttribute(CALLER, caller)
    }
}

@RateLimitedByClient
@ServerFilter("/auth/**", "/account/**")
class ClientRateLimitFilter(
    private val settings: Settings,
    private val addressResolver: ClientAddressResolver,
    private val rateLimiter: RateLimiter,
) {
    @RequestFilter
    @ExecuteOn(DATABASE_EXECUTOR)
    fun countAttempt(request: HttpRequest<*>) {
        val networkPrefix = addressResolver.resolveAddress(request).address.take(NETWORK_PREFIX_BYTES)
        rateLimiter.consumeQuota(settings.attemptsPerClient, networkPrefix.joinToString("."))
    }
}
